export interface Handover {
  id: string;
}
