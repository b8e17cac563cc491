/** The cells of a row span this many columns in total. */
export const GRID_COLUMN_COUNT = 24;

export interface FormCell {
  text: string;
  span: number;
  variant?: 'label' | 'strong' | 'danger';
}

export type FormRow = FormCell[];

export interface TableSection {
  title: string;
  /** Repeated on each page. */
  header?: FormRow;
  rows: FormRow[];
}

export interface FormPhoto {
  caption: string;
  /** A JPEG, or null when the file is unavailable. */
  content: Buffer | null;
}

export interface PhotoSection {
  title: string;
  photos: FormPhoto[];
  unavailableText: string;
}

/** The content of a printed record, without its layout. */
export interface Form {
  title: string;
  number: string;
  /** The state and grade. */
  badges: string[];
  notice?: { text: string; isWarning: boolean };
  qrText?: string;
  /** An empty section is not printed. */
  sections: (TableSection | PhotoSection)[];
}
