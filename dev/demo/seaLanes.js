const lane = (text) =>
  text
    .trim()
    .split(/\s+/)
    .map((point) => point.split(',').map(Number));

const OUT_OF_THE_GULF = lane('26.75,50.25 27,50.8 26.7,52.3 26.1,54 26.08,55.4 26.55,56.35 26.45,56.75');
const GULF_OF_OMAN = lane('25.3,57.1 24.3,58.8 22.6,60.2');
const THROUGH_SUEZ = lane(`
  19.5,59 15.5,54.5 13.2,48.5 12.3,44.2 12.55,43.38 13.3,43.05 14.2,42.92 15.3,41.9 17,40.7 20,38.7 24,36.4
  27.3,34.3 27.85,33.7 28.5,33.05 29.3,32.7 29.85,32.55 31.35,32.35 32.2,31 33.8,24`);
const TO_GIBRALTAR = lane('36.2,15.2 37.4,11.5 37.65,9.5 37.3,3 36.3,-2.5 35.97,-5.5 35.95,-6.5 36.7,-9.4');
const BISCAY = lane('38.7,-10 43.2,-9.9');
const THE_CHANNEL = lane('48.7,-5.8 49.95,-2.8 50.45,0.8 51.05,1.65 51.9,3.2 52,3.9');
const TO_SINGAPORE = lane('15,70 9.3,75.2 5.5,80.3 6.2,94.8 5.7,98 3.2,100.5 2.1,101.95 1.2,103.4 1.2,103.7');
const OFF_FUJAIRAH = lane('25.2,56.55');

export const LANES = {
  rasTanuraRotterdam: [
    ...OUT_OF_THE_GULF,
    ...GULF_OF_OMAN,
    ...THROUGH_SUEZ,
    ...TO_GIBRALTAR,
    ...BISCAY,
    ...THE_CHANNEL,
  ],
  rasTanuraJurong: [...OUT_OF_THE_GULF, ...GULF_OF_OMAN, ...TO_SINGAPORE],
  rasTanuraFujairah: [...OUT_OF_THE_GULF, ...OFF_FUJAIRAH],
  fujairahTrieste: [
    ...OFF_FUJAIRAH,
    ...GULF_OF_OMAN,
    ...THROUGH_SUEZ,
    ...lane('37,20 40.2,18.95 42.3,16.9 43.4,14.7 44.8,13.3 45.55,13.35 45.63,13.65'),
  ],
  jurongNingbo: lane(
    '1.2,103.7 1.22,103.95 1.3,104.45 3.5,105.2 10,110.2 17,114.5 22.5,118.3 24.8,119.9 27.5,121.8 29.6,122.6',
  ),
  houstonChiba: lane(`
    29.2,-94.6 26,-90 21.9,-85.9 17.5,-81.5 13,-79.3 9.5,-79.95 8.8,-79.5 7,-79.8 6.8,-82 12,-95 18,-108 28,-130
    34,-155 36,-178 36,165 34.6,141 34.75,139.7 35.2,139.78`),
  bonnyRotterdam: [
    ...lane('4.1,7.1 3.6,5.8 3.8,-7.8 8,-15 12,-18 15,-18.2 21,-18 28,-14.95 30,-14.2 36.7,-10.5'),
    ...BISCAY,
    ...THE_CHANNEL,
  ],
  corpusChristiRotterdam: [
    ...lane('27.75,-96.9 25.5,-88 24,-83 24.2,-80.7 25.6,-79.7 28.5,-79.6 33,-74 40,-50 47,-20'),
    ...THE_CHANNEL,
  ],
  mongstadRotterdam: lane('60.85,4.5 58,3.8 54,3.5 52,3.9'),
  portHedlandQingdao: lane(`
    -20.1,118.55 -12,116.2 -8.8,115.72 -8.2,115.88 -5,117.2 -2,118.4 1,119.6 4,123.5 5,126.3 7,127.5 13,126.5
    22,124 24.5,122.5 27,123 32,123.6 35.8,120.8`),
};
