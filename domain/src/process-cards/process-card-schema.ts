export interface ProcessCard {
  id: string;
}
