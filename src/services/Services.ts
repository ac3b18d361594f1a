import type { ComponentType } from 'react';

import type { PushGateway } from './PushGateway';
import type { TokenStorage } from './tokenStorage';

/** The picker is open while it is mounted. Dates have the form YYYY-MM-DD. */
export interface DatePickerProps {
  title: string;
  value: string;
  minimumDate: string;
  onSelect: (date: string) => void;
  onClose: () => void;
}

/** What an entry point hands to the app. */
export interface Services {
  apiUrl: string;
  tokenStorage: TokenStorage;
  pushGateway: PushGateway;
  DatePicker: ComponentType<DatePickerProps>;
}
