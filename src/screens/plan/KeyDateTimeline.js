import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { splitKeyDates } from '../../domain/keyDates';
import { useToday } from '../../store/clockStore';
import { KeyDateEntry } from './KeyDateEntry';

function PastDatesToggle({ pastDates, isExpanded, onPress }) {
  const { t } = useTranslation();
  const overdueCount = pastDates.filter(({ item }) => item.timing === 'overdue').length;

  return (
    <Card tone={overdueCount > 0 ? 'amber' : undefined} hasPadding={false}>
      <ListRow
        title={t('plan.keyDates.past')}
        subtitle={overdueCount > 0 && t('plan.overdueSummary.title', { count: overdueCount })}
        trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />}
        aria-expanded={isExpanded}
        onPress={onPress}
      />
    </Card>
  );
}

/** The timeline starts at the next date. Past dates are collapsed, unless no other date is left. */
export function KeyDateTimeline({ keyDates }) {
  const { pastDates, comingDates } = splitKeyDates(keyDates, useToday());
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsible = pastDates.length > 0 && comingDates.length > 0;
  const shownDates = isCollapsible && !isExpanded ? comingDates : keyDates;

  return (
    <>
      {isCollapsible && (
        <PastDatesToggle
          pastDates={pastDates}
          isExpanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
      <View>
        {shownDates.map((keyDate, index) => (
          <KeyDateEntry
            key={keyDate.id}
            keyDate={keyDate}
            isFirst={index === 0}
            isLast={index === shownDates.length - 1}
          />
        ))}
      </View>
    </>
  );
}
