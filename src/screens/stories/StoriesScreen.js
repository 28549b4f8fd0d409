import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Illustration } from '../../components/Illustration';
import { ListRow } from '../../components/ListRow';
import { ListScreen } from '../../components/ListScreen';
import { RADII, SPACING } from '../../constants/theme';
import { STORY_COVERS } from '../../data/illustrations/storyImages';
import { useRecords } from '../../store/contentHooks';

export function StoriesScreen({ navigation }) {
  const { t } = useTranslation();
  const stories = useRecords('stories');

  const renderStory = ({ item: { id, title, summary } }) => (
    <Card hasPadding={false} onPress={() => navigation.navigate('Story', { id })} style={styles.card}>
      <Illustration source={STORY_COVERS[id]} contentFit="cover" style={styles.cover} />
      <ListRow title={title} subtitle={summary} />
    </Card>
  );

  return (
    <ListScreen title={t('me.stories.title')} initialItemCount={3} data={stories} renderItem={renderStory}>
      <AppText variant="small" color="secondary" isCentered>
        {t('me.stories.introduction')}
      </AppText>
    </ListScreen>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: SPACING.md },
  cover: {
    width: '100%',
    aspectRatio: 3 / 2,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
});
