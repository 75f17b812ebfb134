export interface LocationDevice {}
