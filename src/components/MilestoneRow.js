import { useNavigation } from '@react-navigation/native';
import { MILESTONE_TONE } from '../constants/appearances';
import { ListRow } from './ListRow';

/** A record of `milestones` that opens its detail screen. It takes the props of `ListRow`. */
export function MilestoneRow({ milestone, ...rowProps }) {
  const navigation = useNavigation();
  return (
    <ListRow
      icon={milestone.icon}
      tone={MILESTONE_TONE}
      title={milestone.title}
      onPress={() => navigation.navigate('Milestone', { id: milestone.id })}
      {...rowProps}
    />
  );
}
