import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { FLOATING_BUTTON_CLEARANCE, FloatingAddButton } from '../../components/FloatingAddButton';
import { Footnote } from '../../components/Footnote';
import { ListScreen } from '../../components/ListScreen';
import { SupportCards } from '../../components/profile/SupportCards';
import { RowGroup } from '../../components/RowGroup';
import { flattenSections, getSectionItemType, SectionListItem } from '../../components/SectionListItem';
import { TabTitle } from '../../components/TabTitle';
import { OverdueSummary } from '../../components/tasks/OverdueSummary';
import { TailoringRow } from '../../components/tasks/PlanToolRows';
import { TaskRow } from '../../components/tasks/TaskRow';
import { SPACING } from '../../constants/theme';
import { groupItemsByTiming } from '../../domain/planItems';
import { isAfterBirthStage } from '../../domain/pregnancyStage';
import { usePlanItems } from '../../store/planStore';
import { usePregnancyStage } from '../../store/profileStore';
import { PathSelector } from './PathSelector';
import { SetDueDateCard } from './SetDueDateCard';

const renderTaskRow = (item) => <TaskRow item={item} />;
const renderListItem = ({ item }) => <SectionListItem item={item} renderRow={renderTaskRow} />;

export function PlanScreen({ navigation }) {
  const { t } = useTranslation();
  const stage = usePregnancyStage();
  const items = usePlanItems();
  const [chosenPath, setChosenPath] = useState(null);

  const hasPregnancyEnded = stage === 'ended';
  const path = chosenPath ?? (isAfterBirthStage(stage) ? 'after_birth' : 'medical');
  const shownItems = hasPregnancyEnded ? items : items.filter((item) => item.path === path);
  const sections = groupItemsByTiming(shownItems).map((group) => ({
    id: group.timing,
    title: t(`plan.groups.${group.timing}`),
    rows: group.items,
  }));

  const footer = (
    <View style={styles.footer}>
      {!hasPregnancyEnded && (
        <>
          <OverdueSummary items={items} />
          <RowGroup>
            <TailoringRow />
          </RowGroup>
          <Footnote>{t('plan.guidanceNote')}</Footnote>
        </>
      )}
    </View>
  );

  return (
    <ListScreen
      isTab
      initialItemCount={6}
      data={flattenSections(sections)}
      renderItem={renderListItem}
      getItemType={getSectionItemType}
      ListFooterComponent={footer}
      overlay={
        <FloatingAddButton
          label={t('plan.personal.add')}
          onPress={() => navigation.navigate('PersonalTask', { path })}
        />
      }
    >
      <TabTitle
        title={t('plan.title')}
        action={
          !hasPregnancyEnded && (
            <Button
              variant="pill"
              icon="timeline-clock-outline"
              label={t('plan.keyDates.title')}
              onPress={() => navigation.navigate('KeyDates')}
            />
          )
        }
      />
      {stage === 'noDate' && <SetDueDateCard tone="blue" />}
      {hasPregnancyEnded ? (
        <SupportCards />
      ) : (
        <PathSelector items={items} value={path} onChange={setChosenPath} />
      )}
    </ListScreen>
  );
}

const styles = StyleSheet.create({
  footer: { gap: SPACING.md, paddingBottom: FLOATING_BUTTON_CLEARANCE },
});
