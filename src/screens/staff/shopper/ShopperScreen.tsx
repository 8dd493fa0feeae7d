import type { ReactElement } from 'react';
import { ErrorState, LoadingState } from '../../../components/feedback/States';
import { Screen } from '../../../components/layout/Screen';
import { useGetShopperQuery } from '../../../store/api/reviewApi';
import type { ScreenProps } from '../../routes';
import { messageOf } from '../../shared/failures';
import { useRefreshOnReturn } from '../../shared/useRefreshOnReturn';
import { ShopperDetails } from './ShopperDetails';
import { useSuspension } from './useSuspension';

export function ShopperScreen({ route }: ScreenProps<'Shopper'>): ReactElement {
  const { currentData: shopper, error, isFetching, refetch } = useGetShopperQuery(route.params.id);
  useRefreshOnReturn(refetch);
  const suspension = useSuspension(shopper);
  const message = isFetching ? undefined : messageOf(error);
  const placeholder = message ? <ErrorState message={message} onRetry={refetch} /> : <LoadingState />;
  return (
    <Screen>
      {shopper ? <ShopperDetails shopper={shopper} onAskSuspension={suspension.ask} /> : placeholder}
      {suspension.dialog}
    </Screen>
  );
}
