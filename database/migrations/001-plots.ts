// Column names equal the field names in core/, so a row needs no mapping.
export const CREATE_PLOTS = `
  CREATE TABLE plots (
    id TEXT PRIMARY KEY,
    status TEXT NOT NULL,
    name TEXT,
    lat REAL CHECK (lat BETWEEN -90 AND 90),
    lng REAL CHECK (lng BETWEEN -180 AND 180),
    accuracyM REAL,
    sourceLink TEXT,
    linkStatus TEXT,
    placeLabel TEXT,
    areaSqM REAL CHECK (areaSqM > 0),
    areaEntry TEXT,
    price REAL CHECK (price >= 0),
    currency TEXT NOT NULL,
    aspect TEXT,
    slope TEXT,
    soil TEXT,
    soilNote TEXT,
    documentType TEXT,
    contactName TEXT,
    contactPhone TEXT,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    notes TEXT
  ) STRICT;
  CREATE INDEX plotsByCreatedAt ON plots (createdAt);

  CREATE TABLE visits (
    id TEXT PRIMARY KEY,
    plotId TEXT NOT NULL REFERENCES plots ON DELETE CASCADE,
    visitedAt TEXT NOT NULL,
    rating INTEGER CHECK (rating BETWEEN 1 AND 5),
    weather TEXT,
    weatherNote TEXT,
    thoughts TEXT,
    createdAt TEXT NOT NULL
  ) STRICT;
  CREATE INDEX visitsByPlot ON visits (plotId, rating);

  -- visitId is null for a photo that the plot owns.
  CREATE TABLE photos (
    id TEXT PRIMARY KEY,
    plotId TEXT NOT NULL REFERENCES plots ON DELETE CASCADE,
    visitId TEXT REFERENCES visits ON DELETE CASCADE,
    filePath TEXT NOT NULL UNIQUE,
    width INTEGER NOT NULL,
    height INTEGER NOT NULL,
    takenAt TEXT NOT NULL,
    lat REAL,
    lng REAL
  ) STRICT;
  CREATE INDEX photosByPlot ON photos (plotId);
  CREATE INDEX photosByVisit ON photos (visitId);

  CREATE TABLE deedScans (
    id TEXT PRIMARY KEY,
    plotId TEXT NOT NULL REFERENCES plots ON DELETE CASCADE,
    filePath TEXT NOT NULL UNIQUE,
    pageNo INTEGER NOT NULL,
    addedAt TEXT NOT NULL
  ) STRICT;
  CREATE INDEX deedScansByPlot ON deedScans (plotId);

  CREATE TABLE unfinishedForms (
    id TEXT PRIMARY KEY,
    plotId TEXT REFERENCES plots ON DELETE CASCADE,
    visitId TEXT REFERENCES visits ON DELETE CASCADE,
    json TEXT NOT NULL
  ) STRICT;

  -- Has a row only while the camera or the photo library is open.
  CREATE TABLE imageRequests (
    kind TEXT NOT NULL,
    formId TEXT REFERENCES unfinishedForms ON DELETE CASCADE,
    plotId TEXT REFERENCES plots ON DELETE CASCADE
  ) STRICT;
`;
