export const CONTROLLERS = ['engine', 'transmission'] as const;
export type Controller = (typeof CONTROLLERS)[number];
