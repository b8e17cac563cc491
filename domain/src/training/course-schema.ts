export interface Course {
  id: string;
}
