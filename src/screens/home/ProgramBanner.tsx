import type { ReactElement } from 'react';
import { Banner, BannerAction } from '../../components/feedback/Banner';
import { type CalendarDate, formatDate } from '../../utils/domain/calendarDate';
import { isClosing, lastDayToClaim, programPhase } from '../../utils/domain/programWindow';
import type { Program } from '../../utils/domain/schemas/program';

type ProgramBannerProps = { program: Program; today: CalendarDate; isBudgetSpent: boolean; onClaim: () => void };

const BUDGET_SPENT =
  'A new claim stays on this device as a draft, which you can submit if more money is added. What you have earned is safe.';

function DatesBanner({ program, today, onClaim }: Omit<ProgramBannerProps, 'isBudgetSpent'>): ReactElement | null {
  const phase = programPhase(program, today);
  if (phase === 'open') return null;
  if (phase === 'upcoming') {
    const title = `The program starts on ${formatDate(program.startDate)}`;
    return <Banner icon="calendar" title={title} message="Claims and Shelfies open that day." />;
  }
  const title = `The program ended on ${formatDate(program.endDate)}`;
  if (!isClosing(program, today))
    return <Banner tone="amber" icon="calendar" title={title} message="Your Wallet stays open." />;
  const message = `A purchase made by then can be claimed until ${formatDate(lastDayToClaim(program))}. Your Wallet stays open.`;
  return (
    <Banner tone="amber" icon="calendar" title={title} message={message}>
      <BannerAction label="Claim a purchase" onPress={onClaim} />
    </Banner>
  );
}

/** Says why nothing new can be sent, and offers what can still be done. */
export function ProgramBanner({ isBudgetSpent, ...dates }: ProgramBannerProps): ReactElement {
  const { program, today } = dates;
  const takesClaims = programPhase(program, today) === 'open' || isClosing(program, today);
  return (
    <>
      <DatesBanner {...dates} />
      {isBudgetSpent && takesClaims ? (
        <Banner tone="amber" title="The program's budget is spent" message={BUDGET_SPENT} />
      ) : null}
    </>
  );
}
