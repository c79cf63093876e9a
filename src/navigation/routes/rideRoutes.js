export const rideRoutes = [];
