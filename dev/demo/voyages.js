import { LANES } from './seaLanes.js';

const crude = (company, grade, nominatedQty, more) => ({
  company,
  product: 'crude',
  unit: 'bbl',
  grade,
  nominatedQty,
  ...more,
});
const tonnes = (company, product, grade, nominatedQty, more) => ({
  company,
  product,
  unit: 'mt',
  grade,
  nominatedQty,
  ...more,
});

function voyage(name, type, from, to, sailsOnDay, speedKn, cargoes, more) {
  const route = LANES[from + to[0].toUpperCase() + to.slice(1)];
  return { vessel: { name, type }, from, to, route, sailsOnDay, speedKn, cargoes, ...more };
}

/** The vessel that has stopped reporting. */
export const SILENT_VESSEL = 'Pilbara Tern';

/** Days count from today. Whatever a voyage has not reached by now is left for people to do. */
export const VOYAGES = [
  voyage('Nordic Skua', 'Aframax', 'mongstad', 'rotterdam', -40, 12, {
    troll: crude('maas', 'Troll', 600_000, { contract: 'maasTerm', deliversAfter: 16, refined: true }),
  }),
  voyage('Amber Shearwater', 'Suezmax', 'bonny', 'rotterdam', -24, 13, {
    bonnyLight: crude('maas', 'Bonny Light', 950_000, {
      contract: 'maasTerm',
      deliversAfter: 30,
      refined: true,
    }),
  }),
  voyage('Sula Meridian', 'LR2', 'fujairah', 'trieste', -27, 13, {
    gasoil: tonnes('adria', 'refined', 'Gasoil 10 ppm', 80_000, { loss: 0.0062 }),
  }),
  voyage('Coral Prion', 'MR', 'jurong', 'ningbo', -19, 12.5, {
    xylene: tonnes('kaiyo', 'petrochemical', 'Paraxylene', 35_000),
  }),
  voyage('Fulmar Bay', 'Aframax', 'mongstad', 'rotterdam', -2.7, 12, {
    sverdrup: crude('maas', 'Johan Sverdrup', 600_000, { contract: 'maasTerm' }),
  }),
  voyage(
    'Storm Petrel',
    'Suezmax',
    'rasTanura',
    'rotterdam',
    -12.6,
    13.2,
    { arabLight: crude('maas', 'Arab Light', 1_000_000, { contract: 'maasTerm' }) },
    { delay: { day: -1.4, hours: 14, reason: 'Northbound convoy held at Suez' } },
  ),
  voyage('Great Albatross', 'VLCC', 'rasTanura', 'jurong', -6, 13.5, {
    arabMedium: crude('lion', 'Arab Medium', 1_200_000, { contract: 'lionTerm' }),
    arabHeavy: crude('kaiyo', 'Arab Heavy', 800_000),
  }),
  voyage('Kittiwake Gas', 'LPG carrier', 'houston', 'chiba', -18.4, 14.8, {
    propane: tonnes('kaiyo', 'lpg', 'Propane', 44_000, { contract: 'kaiyoLpg' }),
  }),
  voyage('Atlantic Gannet', 'Aframax', 'corpusChristi', 'rotterdam', -9, 12.8, {
    midland: crude('maas', 'WTI Midland', 650_000, { lacksCertificate: true }),
  }),
  voyage(
    SILENT_VESSEL,
    'bulk',
    'portHedland',
    'qingdao',
    -8.5,
    11.5,
    { ore: tonnes('lion', 'bulk', 'Iron ore fines', 170_000) },
    { silentFromDay: -0.7 },
  ),
  voyage(
    'Frigate Star',
    'VLCC',
    'rasTanura',
    'fujairah',
    -14,
    11,
    { floating: crude('lion', 'Arab Extra Light', 2_000_000, { contract: 'lionTerm' }) },
    { storesOffshore: true },
  ),
  voyage('Silver Guillemot', 'MR', 'jurong', 'ningbo', 0.6, 12.5, {
    naphtha: tonnes('kaiyo', 'petroleum', 'Light naphtha', 33_000),
  }),
  voyage(
    'Razorbill Spirit',
    'Suezmax',
    'bonny',
    'rotterdam',
    6,
    13,
    { quaIboe: crude('maas', 'Bonny Medium', 950_000, { contract: 'maasTerm' }) },
    { comesInBallast: true },
  ),
];
