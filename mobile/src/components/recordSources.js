import { countryName } from '../lib/countries';
import { dotted } from '../lib/dotted';
import { cargoes } from '../services/cargoes';
import { contracts } from '../services/contracts';
import { companies } from '../services/people';
import { ports } from '../services/ports';
import { tanks } from '../services/tanks';
import { vessels } from '../services/vessels';

/** The kinds of record that can be picked: where they come from, how each reads, and the form that adds one. */
export const recordSources = {
  company: {
    service: companies,
    whenEmpty: ({ t }) => t('company.whoAdds'),
    describe: ({ name, country }, { locale }) => ({ label: name, detail: countryName(country, locale) }),
  },
  port: {
    service: ports,
    form: 'PortForm',
    describe: ({ name, country, locode }, { locale }) => ({
      label: name,
      detail: dotted(locode, countryName(country, locale)),
    }),
  },
  vessel: {
    service: vessels,
    form: 'VesselForm',
    describe: ({ name, type, status }, { t }) => ({
      label: name,
      detail: dotted(t(`vesselType.${type}`), status && t(`vesselStatus.${status}`)),
    }),
  },
  contract: {
    service: contracts,
    describe: ({ reference, product, qty, unit }, { t, format }) => ({
      label: reference,
      detail: dotted(t(`product.${product}`), format.quantity(qty, unit)),
    }),
  },
  cargo: {
    service: cargoes,
    describe: ({ reference, grade, companyName, stage }, { t }) => ({
      label: dotted(reference, grade),
      detail: dotted(companyName, t(`stage.${stage}`)),
    }),
  },
  tank: {
    service: tanks,
    form: 'TankForm',
    describe: ({ name, terminalName, companyName, balance, available, unit }, { t }) => ({
      label: dotted(name, terminalName),
      detail: [
        companyName ?? t('tank.shared'),
        t('tank.stockAndSpace', { balance: { qty: balance, unit }, space: { qty: available, unit } }),
      ].join('\n'),
    }),
  },
};
