import {useEffect, useState} from 'react';

import {useServices} from '../../services/ServicesContext';
import {reportFailure} from '../../sync/failures';
import {useAppDispatch} from '../hooks';
import {prepareQuotationPdf} from './quotationPdf';

/** `notUploaded`: the device on which the quotation was signed has not sent its PDF yet. */
type PdfState = {status: 'preparing' | 'failed' | 'notUploaded'} | {status: 'ready'; path: string};

/** Prepares the PDF once per mount. */
export function useQuotationPdf(quotationId: string): PdfState {
  const dispatch = useAppDispatch();
  const {crashReporter} = useServices();
  const [state, setState] = useState<PdfState>({status: 'preparing'});

  useEffect(() => {
    dispatch(prepareQuotationPdf(quotationId)).then(
      path => setState(path === null ? {status: 'notUploaded'} : {status: 'ready', path}),
      error => {
        reportFailure(crashReporter, 'prepareQuotationPdf', error);
        setState({status: 'failed'});
      },
    );
  }, [crashReporter, dispatch, quotationId]);

  return state;
}
