import { CareRolesDiagram } from './CareRolesDiagram';
import { CareTimelineDiagram } from './CareTimelineDiagram';
import { LeaveAndBenefitsDiagram } from './LeaveAndBenefitsDiagram';
import { UltrasoundMeasurementsDiagram } from './UltrasoundMeasurementsDiagram';

const DIAGRAM_COMPONENTS = {
  careRoles: CareRolesDiagram,
  careTimeline: CareTimelineDiagram,
  leaveAndBenefits: LeaveAndBenefitsDiagram,
  ultrasoundMeasurements: UltrasoundMeasurementsDiagram,
};

export function Diagram({ diagramId }) {
  const DiagramComponent = DIAGRAM_COMPONENTS[diagramId];
  return <DiagramComponent />;
}
