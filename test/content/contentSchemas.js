// The format of docs/content.md. A reference to another collection must name an existing record.
import { z } from 'zod';
import { FULL_GLYPH_MAP } from '../../scripts/icons/findUsedIcons';
import { APPOINTMENT_TYPES } from '../../src/domain/appointments';
import { PLAN_PATHS } from '../../src/domain/planItems';
import { getPlanningDates } from '../../src/domain/planningDates';
import { listPlaceholders, listTermIds, readIds, readJson } from './contentFiles';

const AMOUNTS = readJson('src/data/amounts.json').euros;

function createReferenceSchema(collection) {
  let ids;
  return z.string().refine((id) => (ids ??= readIds(collection)).includes(id), {
    error: (issue) => `Unknown ${collection} id "${issue.input}"`,
  });
}

const termId = createReferenceSchema('glossary');
const checklistId = createReferenceSchema('checklists');
const articleId = createReferenceSchema('articles');
const taskIds = z.array(createReferenceSchema('tasks'));
const articleIds = z.array(articleId);
const linkIds = z.array(createReferenceSchema('resources'));
const dateId = z.enum(Object.keys(getPlanningDates({ dueDate: '2027-05-30' })));
const icon = z.string().refine((name) => name in FULL_GLYPH_MAP, 'Unknown icon');
const windowAnchor = z.enum(['dueDate', 'birthDate']);

const plain = z
  .string()
  .min(1)
  .refine((text) => !/\[\[|\*\*|\{\{/.test(text), 'Markup in a plain field');
const rich = z
  .string()
  .min(1)
  .refine((text) => listTermIds(text).every((id) => termId.safeParse(id).success), 'Unknown term')
  .refine((text) => listPlaceholders(text).every((id) => id in AMOUNTS), 'Unknown amount')
  .refine(
    (text) => !/\[\[|\]\]|\*\*/.test(text.replace(/\[\[[^[\]]+\]\]|\*\*[^*[]+\*\*/g, '')),
    'Broken markup',
  )
  .refine((text) => !/€\s?\d|\d\s?€/.test(text), 'Literal euro amount');
const richList = z.array(rich).min(1);
const sources = z.array(plain).min(1);

const createBlock = (type, fields) => z.strictObject({ type: z.literal(type), ...fields });
const blocks = z.array(
  z.discriminatedUnion('type', [
    createBlock('heading', { text: plain }),
    createBlock('paragraph', { text: rich }),
    createBlock('list', { items: richList }),
    createBlock('steps', { items: richList }),
    createBlock('table', { columns: z.array(plain).min(2).max(3), rows: z.array(richList) }),
    createBlock('callout', { tone: z.enum(['tip', 'note', 'urgent']), title: plain, text: rich }),
    createBlock('phrase', { german: plain, translation: plain }),
    createBlock('checklist', { checklistId }),
    createBlock('diagram', {
      diagramId: z.enum(['careTimeline', 'careRoles', 'ultrasoundMeasurements', 'leaveAndBenefits']),
    }),
  ]),
);

function defineCollection(minimumCount, recordFields, textFields) {
  return {
    minimumCount,
    indexSchema: z.array(z.strictObject({ id: z.string(), ...recordFields })),
    textsSchema: z.record(z.string(), z.strictObject(textFields)),
  };
}

export const COLLECTIONS = {
  tasks: defineCollection(
    56,
    {
      path: z.enum(PLAN_PATHS),
      windowStartWeek: z.int(),
      windowEndWeek: z.int(),
      windowAnchor,
      startDateId: dateId.optional(),
      deadlineId: dateId.optional(),
      isBeforeBirthOnly: z.boolean(),
      isOptional: z.boolean().optional(),
      parent: z.enum(['mother', 'partner', 'both']),
      termId,
      germanPhrase: plain.optional(),
      checklistId: checklistId.optional(),
      appointmentType: z.enum(APPOINTMENT_TYPES).optional(),
      skipWhen: z.array(z.record(z.string(), z.array(z.string()))).optional(),
      relatedIds: taskIds,
      articleIds,
      linkIds,
      sources,
      factsDate: z.iso.date(),
    },
    {
      title: plain,
      why: rich,
      steps: richList,
      office: plain,
      cost: rich,
      dateNote: plain.optional(),
      phraseTranslation: plain.optional(),
      blocks: blocks.optional(),
    },
  ),
  checklists: defineCollection(
    4,
    { itemIds: z.array(z.string()) },
    { title: plain, items: z.record(z.string(), rich) },
  ),
  milestones: defineCollection(
    16,
    { week: z.int(), windowAnchor, dateId: dateId.optional(), icon, termId, taskIds, articleIds, linkIds },
    { title: plain, summary: plain, blocks },
  ),
  appointmentGuides: defineCollection(
    APPOINTMENT_TYPES.length,
    { id: z.enum(APPOINTMENT_TYPES), termId, germanPhrase: plain, articleIds },
    { whatHappens: richList, whatToBring: richList, whatToAsk: richList, phraseTranslation: plain },
  ),
  helpContacts: defineCollection(
    6,
    {
      group: z.enum(['urgent', 'counselling']),
      icon,
      phoneNumber: z
        .string()
        .regex(/^[\d ]+$/)
        .optional(),
      termId: termId.optional(),
      germanPhrase: plain,
      sources,
    },
    { title: plain, summary: plain, reasons: z.array(plain), phraseTranslation: plain },
  ),
  articles: defineCollection(
    32,
    {
      section: z.enum(['care', 'birth', 'food', 'work']),
      icon,
      taskIds,
      termIds: z.array(termId),
      linkIds,
      sources,
      factsDate: z.iso.date(),
    },
    { title: plain, summary: plain, blocks },
  ),
  glossary: defineCollection(
    140,
    {
      germanTerm: plain,
      article: z.enum(['der', 'die', 'das']).optional(),
      fullForm: plain.optional(),
      synonyms: z.array(plain).optional(),
      section: z.enum(['care', 'birth', 'baby', 'work', 'offices', 'mutterpass']),
      articleId: articleId.optional(),
    },
    { translation: plain, explanation: rich, keywords: z.string().optional() },
  ),
  mutterpass: defineCollection(
    8,
    { pages: plain, icon, termIds: z.array(termId) },
    { title: plain, description: rich },
  ),
  foods: defineCollection(
    80,
    {
      germanName: plain,
      guidance: z.enum(['fine', 'heated', 'limit', 'avoid']),
      category: z.enum(['meat', 'fish', 'dairy', 'eggs', 'plants', 'sweets', 'drinks']),
      isInferred: z.boolean().optional(),
    },
    { name: plain, reason: plain, keywords: z.string().optional() },
  ),
  phrases: defineCollection(
    48,
    { situation: z.enum(['phone', 'practice', 'midwife', 'delivery', 'office']), german: plain },
    { translation: plain },
  ),
  resources: defineCollection(
    30,
    {
      topic: z.enum(['care', 'birth', 'food', 'baby', 'work', 'offices', 'support']),
      url: z.url({ protocol: /^https$/ }),
      organisation: plain,
      languages: z.array(z.enum(['en', 'de', 'zh-Hans', 'fr', 'ja', 'ar'])).min(1),
    },
    { title: plain },
  ),
  weeks: defineCollection(
    39,
    {
      week: z.int(),
      lengthCmEstimate: z.number(),
      lengthType: z.enum(['crownRump', 'crownHeel']),
      weightGEstimate: z.number(),
      isLengthUpperBound: z.boolean(),
      isWeightUpperBound: z.boolean(),
      comparisonBasis: z.enum(['length', 'weight']),
      taskIds,
    },
    {
      headline: plain,
      sizeItem: plain,
      sizeComparison: plain,
      pictureDescription: plain,
      baby: rich,
      mother: rich,
      partner: rich,
      germany: rich,
    },
  ),
  stories: defineCollection(
    8,
    {},
    { title: plain, summary: plain, coverDescription: plain, paragraphs: z.array(plain).min(5) },
  ),
};
