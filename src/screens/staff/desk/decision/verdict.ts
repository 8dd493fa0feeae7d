import type { Check, Review } from '../../../../utils/domain/schemas/review';
import { countOf } from '../../../../utils/domain/wording/wording';
import type { TagProps } from '../../Tag';

/** Whether anything was found against it, besides an approved twin, which has a question of its own. */
export function hasFindings({ checks, warnings }: Review): boolean {
  return checks.some(({ result }) => result === 'differs') || warnings.some(({ blocksApproval }) => !blocksApproval);
}

/** The reasons for a second look. A clean submission has none. */
export function doubtsAbout({ checks, warnings, replaced, stillReading }: Review): TagProps[] {
  const count = (result: Check['result']): number => checks.filter((check) => check.result === result).length;
  const differing = count('differs');
  const unread = checks.length - count('agrees') - differing;
  // A value that differs has its warning too.
  const others = warnings.filter(({ code }) => !code.startsWith('differs_') || differing === 0).length;
  const doubts: (TagProps | false)[] = [
    differing > 0 && {
      label: `${differing} ${differing === 1 ? 'differs' : 'differ'}`,
      tone: 'red',
      icon: 'alert-circle',
    },
    others > 0 && { label: countOf(others, 'warning'), tone: 'amber', icon: 'alert-triangle' },
    unread > 0 && { label: `${unread} not read`, tone: 'amber', icon: 'help-circle' },
    // The reader cannot tell whether what a reviewer objected to has been put right.
    replaced.some(({ rejectReason }) => rejectReason) && {
      label: 'Corrects a rejection',
      tone: 'tint',
      icon: 'edit-3',
    },
    stillReading && { label: 'Still being read', tone: 'grey', icon: 'clock' },
  ];
  return doubts.filter((doubt) => doubt !== false);
}
