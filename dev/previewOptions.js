/** Returns the preview's options from its URL. docs/development.md lists them. */
export function readPreviewOptions() {
  const parameters = new URLSearchParams(window.location.search);
  const faults = parameters.getAll('fault');

  return {
    scenario: parameters.get('scenario'),
    now: parameters.get('now'),
    language: parameters.get('language'),
    device: parameters.get('device') ?? 'first',
    fontScale: Number(parameters.get('fontScale') ?? 1),
    hasFault: (fault) => faults.includes(fault),
  };
}
