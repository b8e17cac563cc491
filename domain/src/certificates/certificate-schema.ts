export interface Certificate {
  id: string;
}
