CREATE INDEX users_appraiser_index ON users (id) WHERE role = 'appraiser';

CREATE DOMAIN sale_state AS text CHECK (
  VALUE IN ('requested', 'scheduled', 'inspected', 'offered', 'accepted', 'declined', 'paid', 'cancelled')
);

CREATE TABLE sale_requests (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  idempotency_key text NOT NULL,
  vehicle_id uuid NOT NULL REFERENCES owned_vehicles ON DELETE CASCADE,
  estimate_id uuid NOT NULL REFERENCES estimates ON DELETE CASCADE,
  district_code text NOT NULL,
  address_detail text NOT NULL,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  slot_start timestamptz NOT NULL,
  appraiser_id uuid REFERENCES users ON DELETE SET NULL,
  -- True while the slot has more requests than appraisers, which only a deactivation causes.
  is_unassignable boolean NOT NULL DEFAULT false,
  state sale_state NOT NULL,
  final_offer_krw bigint CHECK (final_offer_krw > 0),
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  CONSTRAINT sale_requests_idempotency_key UNIQUE (user_id, idempotency_key),
  CONSTRAINT sale_requests_own_car_check CHECK (appraiser_id <> user_id),
  CONSTRAINT sale_requests_assignment_check CHECK (
    CASE state WHEN 'requested' THEN appraiser_id IS NULL WHEN 'scheduled' THEN appraiser_id IS NOT NULL END
  )
);

CREATE UNIQUE INDEX sale_requests_open_vehicle_key ON sale_requests (vehicle_id)
  WHERE state NOT IN ('declined', 'paid', 'cancelled');
CREATE UNIQUE INDEX sale_requests_appraiser_slot_key ON sale_requests (appraiser_id, slot_start)
  WHERE state = 'scheduled';
CREATE INDEX sale_requests_pending_slot_index ON sale_requests (slot_start)
  WHERE state IN ('requested', 'scheduled');
CREATE INDEX sale_requests_inspected_index ON sale_requests (appraiser_id) WHERE state = 'inspected';
CREATE INDEX sale_requests_appraiser_id_index ON sale_requests (appraiser_id, slot_start);
CREATE INDEX sale_requests_vehicle_id_index ON sale_requests (vehicle_id);
CREATE INDEX sale_requests_estimate_id_index ON sale_requests (estimate_id);

CREATE TABLE sale_request_photos (
  photo_id uuid PRIMARY KEY REFERENCES photos ON DELETE CASCADE,
  sale_request_id uuid NOT NULL REFERENCES sale_requests ON DELETE CASCADE,
  position integer NOT NULL CHECK (position BETWEEN 1 AND 10),
  UNIQUE (sale_request_id, position)
);

CREATE TABLE sale_request_events (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  sale_request_id uuid NOT NULL REFERENCES sale_requests ON DELETE CASCADE,
  -- The state after the event. A reschedule of an unassigned request repeats `requested`.
  state sale_state NOT NULL,
  actor text NOT NULL CHECK (actor IN ('seller', 'appraiser', 'operator', 'system')),
  actor_id uuid REFERENCES users ON DELETE SET NULL,
  reason text CHECK (reason IN ('rescheduled', 'visitMissed', 'appraiserDeactivated', 'expired')),
  created_at timestamptz NOT NULL
);

CREATE INDEX sale_request_events_sale_request_id_index ON sale_request_events (sale_request_id, id);
CREATE INDEX sale_request_events_actor_id_index ON sale_request_events (actor_id);
