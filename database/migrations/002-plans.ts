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
`;
