import { wholeList } from '../db/paging.js';
import { listHoldings } from './holdings.js';
import { dailyLevels, ledgerPage, movements, summariseMonth } from './ledger.js';
import { correctMovement, recordMovement } from './movements.js';
import { getTank, tanks, terminalTotals } from './queries.js';
import { addTank, editTank, removeTank } from './service.js';

export default {
  'GET /terminals': async (call) => wholeList(await terminalTotals(call)),
  'GET /tanks': (call) => tanks.page(call, { query: { retired: false, ...call.query } }),
  'POST /tanks': addTank,
  'GET /tanks/:id': getTank,
  'PATCH /tanks/:id': editTank,
  'DELETE /tanks/:id': removeTank,
  'GET /tanks/:id/summary': summariseMonth,
  'GET /tanks/:id/levels': dailyLevels,
  'GET /tanks/:id/movements': ledgerPage,
  'POST /tanks/:id/movements': recordMovement,
  'GET /movements/:id': movements.get,
  'POST /movements/:id/correction': correctMovement,
  'GET /cargoes/:id/tanks': listHoldings,
};
