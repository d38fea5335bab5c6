import {buildUser} from '../support/factories';

export const PASSWORD = 'correct horse battery';

export const SALESPERSON = buildUser();

export const OTHER_SALESPERSON = buildUser({
  id: '00000000-0000-7000-8000-000000000012',
  name: 'Omar Haddad',
  email: 'omar@kilnworth.example',
  ownerCode: 'OH',
});

export const ADMIN = buildUser({
  id: '00000000-0000-7000-8000-000000000013',
  name: 'Ada Brooks',
  email: 'ada@kilnworth.example',
  ownerCode: 'AB',
  role: 'admin',
});
