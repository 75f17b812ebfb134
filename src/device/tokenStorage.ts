export interface TokenStorage {}
