export const CREATE_PLANS = `
  CREATE TABLE plans (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    plannedFor TEXT,
    originLat REAL CHECK (originLat BETWEEN -90 AND 90),
    originLng REAL CHECK (originLng BETWEEN -180 AND 180),
    totalDurationS REAL,
    totalDistanceM REAL,
    routeKey TEXT,
    routedAt TEXT,
    createdAt TEXT NOT NULL,
    routeGeometry TEXT
  ) STRICT;

  CREATE TABLE planStops (
    id TEXT PRIMARY KEY,
    planId TEXT NOT NULL REFERENCES plans ON DELETE CASCADE,
    plotId TEXT NOT NULL REFERENCES plots ON DELETE CASCADE,
    "order" INTEGER NOT NULL,
    legKind TEXT,
    legDurationS REAL,
    legDistanceM REAL,
    snapDistanceM REAL,
    UNIQUE (planId, plotId)
  ) STRICT;
  CREATE INDEX planStopsByPlot ON planStops (plotId);

  -- A route holds the coordinates of its stops, which must not remain after a plot is deleted.
  CREATE TRIGGER eraseRouteOfDeletedStop AFTER DELETE ON planStops
  WHEN OLD.legKind IS NOT NULL
  BEGIN
    UPDATE plans
    SET originLat = NULL, originLng = NULL, totalDurationS = NULL, totalDistanceM = NULL,
      routeKey = NULL, routedAt = NULL, routeGeometry = NULL
    WHERE id = OLD.planId;
    UPDATE planStops
    SET legKind = NULL, legDurationS = NULL, legDistanceM = NULL, snapDistanceM = NULL
    WHERE planId = OLD.planId;
  END;
`;
