import { historyOf } from '../history/history.js';
import { addMilestone, removeMilestone } from './milestones.js';
import { getFleet, getVessel, milestones, vessels } from './queries.js';
import { addVessel, editVessel, removeVessel } from './service.js';

export default {
  'GET /fleet': getFleet,
  'GET /vessels': vessels.page,
  'POST /vessels': addVessel,
  'GET /vessels/:id': getVessel,
  'PATCH /vessels/:id': editVessel,
  'DELETE /vessels/:id': removeVessel,
  'GET /vessels/:id/history': historyOf(vessels),
  'GET /vessels/:id/milestones': (call) => milestones.pageOf(call, vessels, 'm.vessel_id'),
  'POST /vessels/:id/milestones': addMilestone,
  'DELETE /milestones/:id': removeMilestone,
};
