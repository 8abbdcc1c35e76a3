export const OPERATOR_NAME = 'Corvane Marine';

export const COMPANIES = {
  maas: { name: 'Maasvlakte Refining', country: 'NL' },
  kaiyo: { name: 'Kaiyo Petrochemical', country: 'JP' },
  lion: { name: 'Lion Strait Energy', country: 'SG' },
  adria: { name: 'Adriatica Combustibili e Lubrificanti', country: 'IT' },
};

export const LOGINS = {
  ops: { email: 'ops@outturn.test', name: 'Ingrid Solheim', role: 'ops_staff' },
  finance: { email: 'finance@outturn.test', name: 'Tomás Ferreira', role: 'finance_staff' },
  viewer: { email: 'viewer@maasvlakte.test', name: 'Sanne de Wit', role: 'customer_viewer', company: 'maas' },
  payer: {
    email: 'finance@maasvlakte.test',
    name: 'Joris Bakker',
    role: 'customer_finance',
    company: 'maas',
  },
  rival: { email: 'finance@kaiyo.test', name: 'Haruka Mori', role: 'customer_finance', company: 'kaiyo' },
  admin: { email: 'admin@outturn.test', name: 'Nadia Haddad', role: 'admin' },
  pending: { email: 'new@outturn.test', name: 'Owen Price', role: null },
};
