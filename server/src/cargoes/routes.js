import { historyOf } from '../history/history.js';
import { cargoes, getCargo } from './queries.js';
import { editCargo, nominateCargo, replaceVessel } from './service.js';

export default {
  'GET /cargoes': cargoes.page,
  'POST /cargoes': nominateCargo,
  'GET /cargoes/:id': getCargo,
  'PATCH /cargoes/:id': editCargo,
  'GET /cargoes/:id/history': historyOf(cargoes),
  'POST /vessels/:id/replacement': replaceVessel,
};
