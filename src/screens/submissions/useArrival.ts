import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { acknowledgeArrival } from '../../store/outbox/outboxActions';
import type { ScreenProps } from '../routes';

/**
 * The headline for a submission that has just been sent, on the first visit to its detail alone. When a correction
 * arrives under the shopper's eyes, the screen turns from the original to it.
 */
export function useArrival(id: string): string | null {
  const navigation = useNavigation<ScreenProps<'SubmissionDetail'>['navigation']>();
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const arrival = useAppSelector((state) => state.outbox.arrival);
  const [atOpening] = useState(arrival);
  const [isNews, setIsNews] = useState(arrival?.id === id);
  useEffect(() => navigation.addListener('blur', () => setIsNews(false)), [navigation]);
  useEffect(() => {
    if (!isFocused || !arrival) return;
    if (arrival === atOpening && arrival.id === id) dispatch(acknowledgeArrival());
    if (arrival !== atOpening && arrival.replaces === id) navigation.setParams({ id: arrival.id });
  }, [arrival, atOpening, id, isFocused, dispatch, navigation]);
  return isNews && atOpening ? atOpening.headline : null;
}
