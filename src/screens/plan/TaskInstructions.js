import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { BelowTheFold } from '../../components/BelowTheFold';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Checklist } from '../../components/content/Checklist';
import { ContentBlock } from '../../components/content/ContentBlocks';
import { Phrase } from '../../components/content/Phrase';
import { RichText } from '../../components/content/RichText';
import { TextList } from '../../components/content/TextList';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';

/** Why a bundled task matters, its steps, office and cost, what to say and what to bring. */
export function TaskInstructions({ task, tone, onSkip }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <>
      <Card title={t('plan.task.why')}>
        <RichText markup={task.why} />
        {onSkip && (
          <Button
            variant="secondary"
            tone="grey"
            icon="minus-circle-outline"
            label={t('plan.task.skip')}
            onPress={onSkip}
          />
        )}
      </Card>
      <Card title={t('plan.task.steps')}>
        <TextList items={task.steps} tone={tone} isNumbered />
        {task.blocks?.map((block, index) => (
          <ContentBlock key={index} block={block} tone={tone} />
        ))}
      </Card>
      <BelowTheFold>
        {task.germanPhrase && (
          <Card>
            <Phrase german={task.germanPhrase} translation={task.phraseTranslation} />
          </Card>
        )}
        <RowGroup>
          <ListRow icon="map-marker-outline" tone={tone} title={t('plan.task.office')}>
            <AppText variant="small">{task.office}</AppText>
          </ListRow>
          <ListRow icon="currency-eur" tone={tone} title={t('plan.task.cost')}>
            <RichText markup={task.cost} variant="small" />
          </ListRow>
          {task.appointmentType && (
            <ListRow
              icon="calendar-plus"
              title={t('calendar.addAppointment')}
              titleColor="blue"
              onPress={() => navigation.navigate('AppointmentForm', { taskId: task.id })}
            />
          )}
        </RowGroup>
        {task.checklistId && (
          <Card>
            <Checklist checklistId={task.checklistId} />
          </Card>
        )}
      </BelowTheFold>
    </>
  );
}
