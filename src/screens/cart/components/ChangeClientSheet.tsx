import {useTranslation} from 'react-i18next';

import type {PickedClient} from '../../../components/ClientPickerSheet';
import {OptionSheet} from '../../../components/OptionSheet';
import {cartApi} from '../../../features/cart/cartApi';
import {useRunMutation} from '../../../features/useRunMutation';

type Props = {currentClientName: string; client: PickedClient; onClose: () => void};

/** Asks whether another client is a second buyer, or the right client for the cart's lines. */
export function ChangeClientSheet({currentClientName, client, onClose}: Props) {
  const {t} = useTranslation();
  const runMutation = useRunMutation();

  return (
    <OptionSheet
      title={client.name}
      options={[
        {
          value: 'startDraft',
          icon: 'add',
          label: t('quotations.changeClient.start'),
          description: t('quotations.changeClient.startHint', {client: currentClientName}),
        },
        {
          value: 'setCartClient',
          icon: 'swap-horizontal',
          label: t('quotations.changeClient.move'),
          description: t('quotations.changeClient.moveHint', {client: currentClientName}),
        },
      ]}
      onSelect={endpointName => runMutation(cartApi.endpoints[endpointName], client.id)}
      onClose={onClose}
    />
  );
}
