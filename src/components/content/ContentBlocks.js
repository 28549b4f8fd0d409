import { StyleSheet, View } from 'react-native';
import { COLORS, RADII, SPACING } from '../../constants/theme';
import { AppText } from '../AppText';
import { BelowTheFold } from '../BelowTheFold';
import { Card } from '../Card';
import { Diagram } from '../diagrams/Diagram';
import { Callout } from './Callout';
import { Checklist } from './Checklist';
import { Phrase } from './Phrase';
import { RichText } from './RichText';
import { Table } from './Table';
import { TextList } from './TextList';

const BLOCK_COMPONENTS = {
  heading: ({ block }) => (
    <AppText variant="section" role="heading" aria-level={2}>
      {block.text}
    </AppText>
  ),
  paragraph: ({ block }) => <RichText markup={block.text} />,
  list: ({ block, tone }) => <TextList items={block.items} tone={tone} />,
  steps: ({ block, tone }) => <TextList items={block.items} tone={tone} isNumbered />,
  table: ({ block, tone }) => <Table columns={block.columns} rows={block.rows} tone={tone} />,
  callout: ({ block }) => <Callout kind={block.tone} title={block.title} text={block.text} />,
  phrase: ({ block }) => (
    <View style={styles.phrase}>
      <Phrase german={block.german} translation={block.translation} />
    </View>
  ),
  checklist: ({ block }) => <Checklist checklistId={block.checklistId} />,
  diagram: ({ block }) => <Diagram diagramId={block.diagramId} />,
};

/** Splits `blocks` before each heading. */
function splitIntoSections(blocks) {
  const sections = [];
  for (const block of blocks) {
    if (block.type === 'heading' || sections.length === 0) sections.push([]);
    sections[sections.length - 1].push(block);
  }
  return sections;
}

export function ContentBlock({ block, tone }) {
  const BlockComponent = BLOCK_COMPONENTS[block.type];
  return <BlockComponent block={block} tone={tone} />;
}

/** Content `blocks` (docs/content.md) as one card per heading. */
export function ContentBlocks({ blocks, tone = 'blue' }) {
  const [firstCard, ...otherCards] = splitIntoSections(blocks).map((section, sectionIndex) => (
    <Card key={sectionIndex}>
      {section.map((block, index) => (
        <ContentBlock key={index} block={block} tone={tone} />
      ))}
    </Card>
  ));

  return (
    <>
      {firstCard}
      <BelowTheFold>{otherCards}</BelowTheFold>
    </>
  );
}

const styles = StyleSheet.create({
  phrase: {
    padding: 14,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: COLORS.divider,
    gap: SPACING.sm,
  },
});
