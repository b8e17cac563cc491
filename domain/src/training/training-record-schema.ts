export interface TrainingRecord {
  id: string;
}
