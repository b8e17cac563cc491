export interface Route {
  id: string;
}
