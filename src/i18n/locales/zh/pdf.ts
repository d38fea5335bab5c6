import type {pdf as english} from '../en/pdf';

export const pdf: typeof english = {
  title: '报价单',
  draftNotice: '草稿：本报价单尚未签字，价格可能变动。',
  preparedFor: '客户',
  date: '日期',
  validUntil: '有效期至',
  currency: '币种',
  item: '产品',
  qty: '数量',
  price: '单价',
  discount: '优惠',
  amount: '金额',
  agreedPrice: '协议价 {{price}}',
  subtotal: '小计',
  orderDiscount: '整单优惠',
  total: '合计',
  notes: '备注',
  terms: '条款',
  signature: '签名',
  signedAt: '签字时间：{{date}} {{time}}',
  pageNumber: '第 {{page}} 页，共 {{pages}} 页',
};
