// The icon and tone that stand for each kind of record wherever it is shown.

export const PATH_APPEARANCES = {
  medical: { icon: 'stethoscope', tone: 'blue' },
  birth: { icon: 'hospital-building', tone: 'coral' },
  work: { icon: 'briefcase-outline', tone: 'violet' },
  after_birth: { icon: 'baby-carriage', tone: 'green' },
};

export const APPOINTMENT_APPEARANCES = {
  checkup: { icon: 'stethoscope', tone: 'green' },
  ultrasound: { icon: 'heart-pulse', tone: 'blue' },
  screening: { icon: 'test-tube', tone: 'violet' },
  midwife: { icon: 'hand-heart', tone: 'coral' },
  hospital_registration: { icon: 'hospital-building', tone: 'amber' },
  birth_course: { icon: 'account-group', tone: 'violet' },
  other: { icon: 'calendar-blank-outline', tone: 'grey' },
};

export const ARTICLE_SECTION_APPEARANCES = {
  care: { icon: 'stethoscope', tone: 'blue' },
  birth: { icon: 'hand-heart', tone: 'coral' },
  food: { icon: 'food-apple-outline', tone: 'green' },
  work: { icon: 'briefcase-outline', tone: 'violet' },
};

export const MILESTONE_TONE = 'amber';
