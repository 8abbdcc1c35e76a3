// Positions are from the NGA World Port Index. Berth counts are invented.
const port = (name, locode, lat, lon, berths = null, maxDraftM = null) => ({
  name,
  country: locode.slice(0, 2),
  locode,
  lat,
  lon,
  berths,
  maxDraftM,
});

export const PORTS = {
  rasTanura: port('Ras Tanura', 'SARTA', 26.63333, 50.16667, 18),
  fujairah: port('Fujairah', 'AEFJR', 25.17306, 56.36917, 9, 22.5),
  jurong: port('Jurong Island', 'SGJUR', 1.28333, 103.73333, 14),
  ningbo: port('Ningbo', 'CNNBO', 29.88333, 121.55, 12),
  qingdao: port('Qingdao', 'CNQIN', 36.03333, 120.26667),
  chiba: port('Chiba', 'JPCHB', 35.58333, 140.06667, 11),
  rotterdam: port('Rotterdam', 'NLRTM', 51.9, 4.48333, 22),
  trieste: port('Trieste', 'ITTRS', 45.651, 13.746, 4),
  mongstad: port('Mongstad', 'NOMON', 60.83083, 5.03667, 6, 25),
  bonny: port('Bonny', 'NGBON', 4.45, 7.16667, 3, 12.2),
  houston: port('Houston', 'USHOU', 29.75, -95.28333, 20),
  corpusChristi: port('Corpus Christi', 'USCRP', 27.81667, -97.4, 13),
  portHedland: port('Port Hedland', 'AUPHE', -20.31667, 118.58333, 19, 11.8),
};
