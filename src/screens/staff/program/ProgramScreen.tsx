import type { ReactElement } from 'react';
import { RefreshControl, ScrollView, StyleSheet } from 'react-native';
import { Banner, BannerAction } from '../../../components/feedback/Banner';
import { ErrorState, LoadingState } from '../../../components/feedback/States';
import { Screen, ScreenFrame } from '../../../components/layout/Screen';
import { usePullToRefresh } from '../../../components/layout/usePullToRefresh';
import { column, spacing } from '../../../components/theme/theme';
import { useGetFiguresQuery } from '../../../store/api/figuresApi';
import { messageOf } from '../../shared/failures';
import { useIsWide } from '../useIsWide';
import { Dashboard } from './Dashboard';

const REFRESH_EVERY_MS = 30_000;
const WIDEST = 1080;

export function ProgramScreen(): ReactElement {
  const polling = { pollingInterval: REFRESH_EVERY_MS, skipPollingIfUnfocused: true };
  const { data: figures, error, isFetching, refetch } = useGetFiguresQuery(undefined, polling);
  const refresh = usePullToRefresh(refetch);
  const isWide = useIsWide();
  const failure = messageOf(error);
  if (!figures) {
    return (
      <Screen>{failure && !isFetching ? <ErrorState message={failure} onRetry={refetch} /> : <LoadingState />}</Screen>
    );
  }
  return (
    <ScreenFrame>
      <ScrollView
        // A keyboard can scroll it even while it holds no button.
        tabIndex={0}
        contentContainerStyle={[styles.content, isWide && styles.wide]}
        refreshControl={<RefreshControl {...refresh} />}
      >
        {failure ? (
          <Banner tone="amber" isAlert title="These figures may be out of date" message={failure}>
            <BannerAction label="Try again" onPress={refetch} />
          </Banner>
        ) : null}
        {figures.isCounting ? (
          <Banner
            title="Still counting"
            message="Some submissions are not in these figures yet. They will appear by themselves."
          />
        ) : null}
        <Dashboard figures={figures} isWide={isWide} />
      </ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { ...column, gap: spacing.xl, padding: spacing.lg, paddingBottom: spacing.xl },
  wide: { maxWidth: WIDEST },
});
