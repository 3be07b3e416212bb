-- The sample account's data, dated relative to now. sample_account.rs runs this script.
SET LOCAL TIME ZONE 'Europe/Paris';

DO $$
DECLARE
    sample record;
    camille uuid := gen_random_uuid();
    suitcase uuid := gen_random_uuid();
    backpack uuid := gen_random_uuid();
    bike uuid := gen_random_uuid();
    camera uuid := gen_random_uuid();
    tracker uuid := gen_random_uuid();
    inbound_flight uuid := gen_random_uuid();
    outbound_flight uuid := gen_random_uuid();
    suitcase_scan uuid := gen_random_uuid();
    backpack_scan uuid := gen_random_uuid();
    bike_scan uuid := gen_random_uuid();
    camera_scan uuid := gen_random_uuid();
    today date;
BEGIN
    SELECT * INTO sample FROM sample_parameters;
    today := sample.today;

    INSERT INTO users (id, sign_in_email, password_hash, display_name, phone, contact_email,
                       share_phone, share_email, onboarding_completed, created_at)
    VALUES (camille, sample.email, sample.password_hash, 'Camille Martin', '+33639981234',
            'contact@example.com', true, true, true, now() - interval '90 days')
    ON CONFLICT (sign_in_email) DO NOTHING;
    IF NOT FOUND THEN
        RETURN;
    END IF;

    INSERT INTO items (id, owner_id, name, item_type, colour, brand, status, lost_at, created_at) VALUES
        (suitcase, camille, 'Blue suitcase', 'suitcase', 'blue', 'Delsey', 'lost', today - 1 + time '20:25', now() - interval '90 days'),
        (backpack, camille, 'Cabin backpack', 'backpack', 'orange', 'Osprey', 'normal', NULL, now() - interval '89 days'),
        (bike, camille, 'City bike', 'bike', 'green', 'Peugeot', 'found', today - 6 + time '19:10', now() - interval '70 days'),
        (camera, camille, 'Film camera', 'camera', 'purple', 'Olympus', 'normal', NULL, now() - interval '40 days');
    UPDATE items SET
        receipt_number = 'AF482193',
        contents = 'Wool coat, walking boots, two books and a box of ceramic tiles',
        lost_note = 'Never came out on the belt. Red ribbon on the top handle.',
        last_known_location = 'Lisbon airport, Terminal 1 check-in'
    WHERE id = suitcase;

    -- Another account may have claimed a code after an earlier sample account was deleted.
    INSERT INTO tags (code, item_id)
    VALUES (sample.tag_code, suitcase), ('AAA-M4XP', backpack), ('AAA-9TRD', bike), ('AAA-H6CW', camera)
    ON CONFLICT (code) DO NOTHING;

    INSERT INTO scans (id, token_secret, browser_id, owner_id, tag_code, item_id, scanned_at,
                       latitude, longitude, accuracy_m, located_at)
    SELECT id, gen_random_uuid(), gen_random_uuid(), camille, code, item_id, scanned_at,
           latitude, longitude, accuracy_m, CASE WHEN latitude IS NOT NULL THEN scanned_at END
    FROM (VALUES
        (suitcase_scan, suitcase, now() - interval '14 minutes', 49.0047, 2.5710, 25),
        (gen_random_uuid(), suitcase, now() - interval '4 hours 48 minutes', NULL, NULL, NULL),
        (bike_scan, bike, today - 5 + time '08:42', 48.8719, 2.3656, 12),
        (backpack_scan, backpack, today - 9 + time '17:05', 48.8877, 2.3166, 40),
        (camera_scan, camera, today - 14 + time '11:20', 48.8462, 2.3372, 18),
        (gen_random_uuid(), bike, today - 45 + time '18:30', 48.8443, 2.3743, 35),
        (gen_random_uuid(), backpack, today - 88 + time '21:12', NULL, NULL, NULL)
    ) AS scan (id, item_id, scanned_at, latitude, longitude, accuracy_m)
    JOIN tags USING (item_id);

    INSERT INTO messages (id, scan_id, sender, text, preset, sent_at)
    SELECT gen_random_uuid(), scan_id, sender::message_sender, text, preset::message_preset,
           scanned_at + make_interval(mins => minutes_after_scan)
    FROM (VALUES
        (suitcase_scan, 0, 'finder', 'It’s at the baggage office, Terminal 2F.', NULL),
        (bike_scan, 1, 'finder', 'Your bike is outside our café on the Canal Saint-Martin, unlocked.', NULL),
        (bike_scan, 8, 'owner', 'Thank you so much! Could you keep it until lunchtime?', NULL),
        (bike_scan, 10, 'finder', 'Of course. It’s in the courtyard now, ask at the counter.', NULL),
        (bike_scan, 205, 'owner', NULL, 'on_my_way'),
        (backpack_scan, 1, 'finder', NULL, 'at_hotel_reception'),
        (backpack_scan, 6, 'owner', NULL, 'thank_you'),
        (camera_scan, 2, 'finder', 'Found it on a chair by the pond in the Luxembourg Gardens.', 'with_finder'),
        (camera_scan, 4, 'owner', 'I’m five minutes away, in a green coat.', NULL)
    ) AS message (scan_id, minutes_after_scan, sender, text, preset)
    JOIN scans ON scans.id = scan_id;

    UPDATE scans SET
        last_message_at = (SELECT max(sent_at) FROM messages WHERE scan_id = scans.id),
        unread_count = (id = suitcase_scan)::integer,
        closed_at = CASE WHEN id = camera_scan THEN scanned_at + interval '1 hour' END
    WHERE owner_id = camille;
    UPDATE items SET
        last_scan_at = (SELECT max(scanned_at) FROM scans WHERE item_id = items.id),
        last_loss_report_at = lost_at
    WHERE owner_id = camille;

    INSERT INTO trackers (id, owner_id, serial) VALUES (tracker, camille, 'RV-4821-0937');
    INSERT INTO tracker_assignments (id, tracker_id, item_id, started_at, ended_at) VALUES
        (gen_random_uuid(), tracker, backpack, today - 30 + time '09:00', today - 8 + time '10:15'),
        (gen_random_uuid(), tracker, bike, today - 8 + time '10:15', today - 1 + time '13:20'),
        (gen_random_uuid(), tracker, suitcase, today - 1 + time '13:20', NULL);

    INSERT INTO flights (id, owner_id, flight_iata, departure_date, leg, is_manual, fetched_at) VALUES
        (inbound_flight, camille, 'AF1025', today - 1, sample.inbound_leg, false, now()),
        (outbound_flight, camille, 'AF1234', today, sample.outbound_leg, false, now());
    INSERT INTO flight_items (flight_id, item_id)
    VALUES (inbound_flight, suitcase), (outbound_flight, backpack), (outbound_flight, camera);

    INSERT INTO claims (item_id, arrival_date, flight_id, file_reference, reported_on, created_at)
    VALUES (suitcase, today - 1, inbound_flight, 'CDGAF28417', today - 1, today - 1 + time '20:40');
END
$$;
