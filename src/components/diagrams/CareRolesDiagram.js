import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { COLORS, RADII, SPACING, TONES } from '../../constants/theme';
import { useShowTerm } from '../../store/overlayStore';
import { AppText } from '../AppText';
import { TermSpan } from '../content/RichText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { useHasLargeText } from '../windowLayout';
import { DiagramFrame } from './DiagramFrame';

const NODE_SIZE = 36;

const DOCTOR = { termId: 'frauenarztpraxis', icon: 'stethoscope', tone: 'blue' };
const MIDWIFE = { termId: 'hebamme', icon: 'hand-heart', tone: 'coral' };
const LABOUR_WARD = { termId: 'kreisssaal', icon: 'hospital-building', tone: 'violet' };
const PAEDIATRICIAN = { termId: 'kinderarzt', icon: 'teddy-bear', tone: 'green' };

const STAGES = [
  { id: 'pregnancy', icon: 'human-pregnant', duties: { prenatalDoctor: DOCTOR, prenatalMidwife: MIDWIFE } },
  { id: 'birth', icon: 'baby-face-outline', duties: { labourWard: LABOUR_WARD } },
  {
    id: 'afterBirth',
    icon: 'home-heart',
    duties: { postnatalMidwife: MIDWIFE, paediatrician: PAEDIATRICIAN, postnatalDoctor: DOCTOR },
  },
];

function Duty({ dutyId, termId, icon, tone }) {
  const { t } = useTranslation();
  const showTerm = useShowTerm();

  return (
    <Touchable onPress={() => showTerm(termId)} style={[styles.duty, { backgroundColor: TONES[tone].tint }]}>
      <View style={styles.dutyHeader}>
        <Icon name={icon} size={20} color={TONES[tone].color} />
        <AppText variant="label" style={styles.fill}>
          <TermSpan termId={termId} isStatic />
        </AppText>
      </View>
      <AppText variant="small">{t(`learn.diagrams.careRoles.duties.${dutyId}`)}</AppText>
    </Touchable>
  );
}

export function CareRolesDiagram() {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();

  return (
    <DiagramFrame diagramId="careRoles">
      <View style={styles.stages}>
        {STAGES.map(({ id, icon, duties }) => (
          <View key={id} style={styles.stage}>
            {!hasLargeText && (
              <View aria-hidden style={styles.rail}>
                <View style={styles.node}>
                  <Icon name={icon} size={20} color={COLORS.inverseText} />
                </View>
                <View style={styles.line} />
              </View>
            )}
            <View style={styles.duties}>
              <AppText variant="label" style={styles.stageTitle}>
                {t(`learn.diagrams.careRoles.stages.${id}`)}
              </AppText>
              {Object.entries(duties).map(([dutyId, provider]) => (
                <Duty key={dutyId} dutyId={dutyId} {...provider} />
              ))}
            </View>
          </View>
        ))}
      </View>
    </DiagramFrame>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  stages: { gap: SPACING.xs },
  stage: { flexDirection: 'row', gap: 10 },
  rail: { alignItems: 'center', gap: SPACING.xs },
  node: {
    width: NODE_SIZE,
    height: NODE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
    backgroundColor: COLORS.text,
  },
  line: { flex: 1, width: 3, borderRadius: RADII.round, backgroundColor: COLORS.rule },
  duties: { flex: 1, gap: SPACING.sm, paddingBottom: SPACING.md },
  stageTitle: { paddingTop: 7, paddingBottom: SPACING.xxs },
  duty: { gap: SPACING.xxs, padding: SPACING.md, borderRadius: RADII.control },
  dutyHeader: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
