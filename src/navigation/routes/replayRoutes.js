export const replayRoutes = [];
