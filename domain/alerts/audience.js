import { fullAlertPrefs } from '../people/rules.js';

/*
 * A rule returns the alerts to store: `{ rule, category, severity, params, targetType, targetId }`, addressed
 * by one of the functions here. Of the alerts that share a `once` key, each addressee only ever gets the first.
 */

export const toCompanyAndOperations = (companyId, alert) => [{ ...alert, companyId, desks: ['operations'] }];

export const toCompanyAndFinance = (companyId, alert) => [{ ...alert, companyId, desks: ['finance'] }];

export const toEveryone = (alert) => [
  { ...alert, companyId: null, desks: ['operations', 'finance'], allCompanies: true },
];

/**
 * Each follower gets a copy of its own, so that none learns of another. `versionFor(since)` gives the alert, if
 * any, for a follower who may know nothing from before that time.
 */
export function toFollowersAndOperations(vessel, alert, versionFor = () => alert) {
  const target = { targetType: 'vessel', targetId: vessel.id };
  const copies = Object.entries(vessel.followedSince ?? {}).flatMap(([companyId, since]) => {
    const copy = versionFor(since);
    return copy ? { ...copy, ...target, companyId, desks: [] } : [];
  });
  return [...toCompanyAndOperations(null, { ...alert, ...target }), ...copies];
}

export const audienceOf = ({ category, desks, companyId, allCompanies }) => ({
  permission: category === 'financial' ? 'readFinance' : 'readOperations',
  desks,
  companyIds: [companyId],
  allCompanies,
});

export const isPushed = (alert, alertPrefs) => fullAlertPrefs(alertPrefs)[alert.category];
