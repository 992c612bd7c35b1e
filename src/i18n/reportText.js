/** Display text that the report and its export share. */
import { UNASSIGNED_KEY } from '@marmar/domain';

import { strings } from './index';
import { formatPercent } from './numbers';

export function formatWinRate(winRate) {
  return winRate === null ? strings.reports.noValue : formatPercent(Math.round(winRate * 100));
}

/** `membersById` is the result of `reportApi.fetchMembers`. A deleted account has no name. */
export function formatSalesperson(assigneeKey, membersById) {
  if (assigneeKey === UNASSIGNED_KEY) return strings.reports.unassigned;
  const member = membersById.get(assigneeKey);
  if (!member) return strings.staffRequest.formerStaff;
  return member.isFormer ? `${member.name} (${strings.staffRequest.formerStaff})` : member.name;
}
