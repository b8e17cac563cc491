export interface Permit {
  id: string;
}
