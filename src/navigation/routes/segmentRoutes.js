export const segmentRoutes = [];
