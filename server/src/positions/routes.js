import { importPositions } from '@outturn/domain/positions/import';
import { checkSameReport, planPosition } from '@outturn/domain/vessels/rules';
import sql from 'sql-template-tag';
import { vessels } from '../vessels/queries.js';
import { csvRows } from './csvRows.js';
import { jsonRows } from './jsonRows.js';
import { getTrack, listPositions, positions } from './queries.js';
import { storeReports } from './store.js';

export default {
  'GET /vessels/:id/track': getTrack,
  'GET /vessels/:id/positions': listPositions,

  async 'POST /vessels/:id/positions'(call) {
    const { id } = await vessels.get(call);
    const report = planPosition(id, call.body, call.now);
    await storeReports(call, [report], 'manual');
    const [stored] = await positions.all(
      call,
      sql`p.vessel_id = ${id} and p.reported_at = ${report.reportedAt}`,
    );
    return checkSameReport(report, stored);
  },

  async 'POST /positions'({ db, request, query, now, wording, transact }) {
    const read = /json/i.test(request.headers['content-type']) ? jsonRows : csvRows;
    return importPositions({
      readRows: () => read(request.body ?? Buffer.alloc(0)),
      fleet: await db.rows(sql`select id, v.imo, s.mmsi from vessels v join vessel_states s using (id)`),
      store: (reports) => transact((batch) => storeReports(batch, reports, 'feed')),
      dateOrder: query.dateOrder,
      now,
      wording,
    });
  },
};
