type Reason = 'check' | 'snooze' | 'start' | `thaw${number}`;

/** An alert's id is that of its step, or of its plan for a reminder, with the reason for any but the step's own. */
export const alertId = (subjectId: string, reason: Reason) =>
  `${subjectId}#${reason}`;

export const subjectOf = (id: string) =>
  id.replace(/#(check|snooze|start|thaw\d+)$/, '');
