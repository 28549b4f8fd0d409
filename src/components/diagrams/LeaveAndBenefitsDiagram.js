import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecord } from '../../store/contentHooks';
import { Chip } from '../Chip';
import { TermSpan } from '../content/RichText';
import { DiagramFrame } from './DiagramFrame';
import { TimelineAxis, TimelineRow, TRACK_END } from './Timeline';

const TICKS = { protectionStart: 0, birth: 1, protectionEnd: 2, allowanceEnd: 3, leaveEnd: 4 };
const PROTECTION_BAR = { start: TICKS.protectionStart, end: TICKS.protectionEnd };

const GROUPS = [
  {
    id: 'leave',
    icon: 'home-heart',
    tone: 'violet',
    rows: [
      { id: 'protection', termId: 'mutterschutz', bars: [PROTECTION_BAR] },
      {
        id: 'motherLeave',
        termId: 'elternzeit',
        bars: [{ start: TICKS.protectionEnd, end: TICKS.leaveEnd }],
      },
      { id: 'partnerLeave', termId: 'elternzeit', bars: [{ start: TICKS.birth, end: TICKS.leaveEnd }] },
    ],
  },
  {
    id: 'money',
    icon: 'currency-eur',
    tone: 'green',
    rows: [
      { id: 'maternityPay', termId: 'mutterschaftsgeld', bars: [PROTECTION_BAR] },
      {
        id: 'parentalAllowance',
        termId: 'elterngeld',
        bars: [
          { start: TICKS.birth, end: TICKS.allowanceEnd, isFaded: true },
          { start: TICKS.protectionEnd, end: TICKS.allowanceEnd },
        ],
      },
      { id: 'childBenefit', termId: 'kindergeld', bars: [{ start: TICKS.birth, end: TRACK_END }] },
    ],
  },
];

function TermTitle({ termId }) {
  const { translation } = useRecord('glossary', termId);
  return (
    <>
      <TermSpan termId={termId} /> • {translation}
    </>
  );
}

export function LeaveAndBenefitsDiagram() {
  const { t } = useTranslation();
  const tickLabels = Object.keys(TICKS).map((tick) => t(`learn.diagrams.leaveAndBenefits.ticks.${tick}`));

  return (
    <DiagramFrame diagramId="leaveAndBenefits" note={t('learn.diagrams.leaveAndBenefits.note')}>
      {GROUPS.map(({ id, icon, tone, rows }) => (
        <Fragment key={id}>
          <Chip icon={icon} tone={tone} label={t(`learn.diagrams.leaveAndBenefits.groups.${id}`)} />
          <TimelineAxis labels={tickLabels} highlightIndex={TICKS.birth} />
          {rows.map((row) => (
            <TimelineRow
              key={row.id}
              title={<TermTitle termId={row.termId} />}
              caption={t(`learn.diagrams.leaveAndBenefits.rows.${row.id}`)}
              tone={tone}
              bars={row.bars}
            />
          ))}
        </Fragment>
      ))}
    </DiagramFrame>
  );
}
