import type {ReactNode} from 'react';

import type {PagerProps} from './ImagePager';

export type ProductLayoutProps = {
  title: string;
  pager: PagerProps;
  actions: ReactNode;
  fullScreenButton: ReactNode;
  information: ReactNode;
  relatedProducts: ReactNode;
  bottomBar: ReactNode;
};
