export interface AlertText {
  title: string;
  body: string;
  /** A step has Done and Snooze, a ready check "It's out" and Snooze. */
  buttons: 'step' | 'ready_check' | 'none';
}

export interface Alert {
  id: string;
  at: number;
  text: AlertText;
}
