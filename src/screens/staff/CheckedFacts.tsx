import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { type EnteredFact, SubmissionFacts } from '../../components/submissions/SubmissionFacts';
import { spacing } from '../../components/theme/theme';
import type { ColorName } from '../../components/theme/useTheme';
import { Icon, type IconName } from '../../components/ui/Icon';
import { FactRow, Row } from '../../components/ui/Row';
import { Text } from '../../components/ui/Text';
import type { Check, Review } from '../../utils/domain/schemas/review';
import { inWords } from '../../utils/format/codes';
import type { ShowPhoto } from './useReviewPhotos';

type Look = { icon: IconName; color: ColorName };

const NEUTRAL: Look = { icon: 'minus-circle', color: 'secondaryInk' };
const LOOKS: Record<Check['result'], Look> = {
  agrees: { icon: 'check-circle', color: 'green' },
  differs: { icon: 'alert-circle', color: 'red' },
  not_read: NEUTRAL,
};

function verdictOf({ result, entered, found }: Check): string {
  if (result === 'differs' && !found) return 'Differs: it is not in the photo';
  if (!found || found.toLowerCase() === entered.toLowerCase()) return inWords(result);
  return result === 'agrees' ? `Agrees with ${found}` : `${inWords(result)}: the photo shows ${found}`;
}

function CheckRow({ label, value, check, onShow }: EnteredFact & { check: Check; onShow: ShowPhoto }): ReactElement {
  const { icon, color } = LOOKS[check.result] ?? NEUTRAL;
  const verdict = verdictOf(check);
  return (
    <Row
      title={label}
      titleColor="secondaryInk"
      accessibilityLabel={`${label}, ${value}. ${verdict}. ${check.region ? 'Show where' : 'Show the photo'}`}
      onPress={() => onShow(check)}
      trailing={
        <Text isTabular style={styles.value}>
          {value}
        </Text>
      }
      footer={
        <View style={styles.verdict}>
          <Icon name={icon} size={16} color={color} />
          <Text variant="subhead" color={color} isBold={check.result === 'differs'} style={styles.words}>
            {verdict}
          </Text>
          <Text variant="subhead" color="tint">
            {check.region ? 'Show where' : 'Show the photo'}
          </Text>
        </View>
      }
    />
  );
}

/** What the shopper entered, each value with what its photo shows. */
export function CheckedFacts({ review, onShow }: { review: Review; onShow: ShowPhoto }): ReactElement {
  function renderFact(fact: EnteredFact): ReactElement {
    const check = review.checks.find(({ field, itemIndex }) => field === fact.field && itemIndex === fact.itemIndex);
    return check ? <CheckRow {...fact} check={check} onShow={onShow} /> : <FactRow {...fact} />;
  }
  return <SubmissionFacts submission={review.submission} renderFact={renderFact} />;
}

const styles = StyleSheet.create({
  value: { maxWidth: '60%', textAlign: 'right' },
  verdict: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  words: { flex: 1 },
});
