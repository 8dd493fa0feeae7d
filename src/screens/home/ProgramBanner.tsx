import type { ReactElement } from 'react';
import { Banner } from '../../components/ui/Banner';
import { type CalendarDate, formatDate } from '../../utils/domain/calendarDate';
import { lastDayToClaim, programPhase } from '../../utils/domain/programWindow';
import type { Program } from '../../utils/domain/schemas/program';

/** Says why the "New" buttons are off. */
export function ProgramBanner({ program, today }: { program: Program; today: CalendarDate }): ReactElement | null {
  const phase = programPhase(program, today);
  if (phase === 'open') return null;
  if (phase === 'upcoming') {
    const title = `The program starts on ${formatDate(program.startDate)}`;
    return <Banner icon="calendar" title={title} message="Claims and Shelfies open that day." />;
  }
  const lastDay = lastDayToClaim(program);
  const drafts = today <= lastDay ? ` A draft that you began can be sent until ${formatDate(lastDay)}.` : '';
  return (
    <Banner
      tone="amber"
      icon="calendar"
      title={`The program ended on ${formatDate(program.endDate)}`}
      message={`Your Wallet stays open.${drafts}`}
    />
  );
}
