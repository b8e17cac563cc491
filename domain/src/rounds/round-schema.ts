export interface Round {
  id: string;
}
