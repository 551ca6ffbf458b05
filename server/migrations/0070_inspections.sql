-- Set together with final_offer_krw when the appraiser confirms the offer.
ALTER TABLE sale_requests ADD COLUMN offer_expires_at timestamptz;

CREATE INDEX sale_requests_offer_expiry_index ON sale_requests (offer_expires_at) WHERE state = 'offered';

-- Replaced by each correction until the offer is confirmed.
CREATE TABLE inspections (
  sale_request_id uuid PRIMARY KEY REFERENCES sale_requests ON DELETE CASCADE,
  mileage_km integer NOT NULL CHECK (mileage_km >= 0),
  notes text NOT NULL CHECK (notes <> ''),
  submitted_at timestamptz NOT NULL
);

CREATE TABLE inspection_photos (
  photo_id uuid PRIMARY KEY REFERENCES photos ON DELETE CASCADE,
  sale_request_id uuid NOT NULL REFERENCES inspections ON DELETE CASCADE,
  position integer NOT NULL CHECK (position BETWEEN 1 AND 10),
  UNIQUE (sale_request_id, position)
);

-- The offer is the estimate's base plus the sum of these lines.
CREATE TABLE offer_lines (
  sale_request_id uuid NOT NULL REFERENCES inspections ON DELETE CASCADE,
  position integer NOT NULL,
  reason text NOT NULL,
  detail text NOT NULL,
  amount_krw bigint NOT NULL CHECK (amount_krw <> 0),
  PRIMARY KEY (sale_request_id, position),
  CONSTRAINT offer_lines_explanation_check CHECK (reason <> 'other' OR detail <> '')
);
