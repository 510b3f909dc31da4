export interface DialogChoice<Value> {
  label: string;
  value: Value;
  style?: 'cancel' | 'destructive';
}

export interface DialogRequest<Value> {
  title: string;
  message?: string;
  /** At most three, which is Android's limit. The cancel choice comes first. */
  choices: DialogChoice<Value>[];
}

export interface Dialogs {
  /** Resolves to the chosen value, or to null when the user dismisses the dialog. */
  requestChoice<const Value>(request: DialogRequest<Value>): Promise<Value | null>;
}
