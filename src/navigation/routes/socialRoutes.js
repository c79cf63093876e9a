export const socialRoutes = [];
