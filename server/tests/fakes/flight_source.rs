//! A flight source with a fixed daily timetable.

use std::sync::atomic::{AtomicBool, AtomicUsize, Ordering};

use anyhow::ensure;
use async_trait::async_trait;
use chrono::{DateTime, NaiveDate, TimeDelta, Utc};
use chrono_tz::{America, Asia, Europe, Tz};
use revoir_server::flights::{FlightLeg, FlightNumber, FlightSource, FlightStatus};

const BOARDING_DURATION: TimeDelta = TimeDelta::minutes(35);

#[derive(Clone, Copy)]
struct Airport(&'static str, &'static str, Tz);

const AMS: Airport = Airport("AMS", "Amsterdam", Europe::Amsterdam);
const BCN: Airport = Airport("BCN", "Barcelona", Europe::Madrid);
const BER: Airport = Airport("BER", "Berlin", Europe::Berlin);
const CDG: Airport = Airport("CDG", "Paris", Europe::Paris);
const EWR: Airport = Airport("EWR", "Newark", America::New_York);
const FRA: Airport = Airport("FRA", "Frankfurt", Europe::Berlin);
const HND: Airport = Airport("HND", "Tokyo", Asia::Tokyo);
const JFK: Airport = Airport("JFK", "New York", America::New_York);
const LAX: Airport = Airport("LAX", "Los Angeles", America::Los_Angeles);
const LGW: Airport = Airport("LGW", "London", Europe::London);
const LIS: Airport = Airport("LIS", "Lisbon", Europe::Lisbon);
const SIN: Airport = Airport("SIN", "Singapore", Asia::Singapore);

#[derive(Clone, Copy)]
enum Punctuality {
    OnTime,
    DelayedMinutes(i64),
    Cancelled,
}

struct TimetableEntry {
    number: &'static str,
    route: (Airport, Airport),
    /// Hour and minute, local to the departure airport.
    departure_time: (u32, u32),
    duration_minutes: i64,
    terminal_and_gate: Option<(&'static str, &'static str)>,
    punctuality: Punctuality,
}

#[rustfmt::skip]
const TIMETABLE: [TimetableEntry; 9] = {
    use Punctuality::{Cancelled, DelayedMinutes, OnTime};
    use TimetableEntry as Entry;
    [
        Entry { number: "AF1234", route: (CDG, BER), departure_time: (15, 50), duration_minutes: 105, terminal_and_gate: Some(("2F", "F24")), punctuality: DelayedMinutes(25) },
        Entry { number: "AF1025", route: (LIS, CDG), departure_time: (16, 5), duration_minutes: 155, terminal_and_gate: Some(("1", "14")), punctuality: OnTime },
        Entry { number: "AF6", route: (CDG, JFK), departure_time: (13, 30), duration_minutes: 505, terminal_and_gate: Some(("2E", "K41")), punctuality: OnTime },
        Entry { number: "B6123", route: (JFK, LAX), departure_time: (7, 0), duration_minutes: 380, terminal_and_gate: Some(("5", "18")), punctuality: OnTime },
        Entry { number: "KL1405", route: (AMS, CDG), departure_time: (9, 25), duration_minutes: 80, terminal_and_gate: None, punctuality: Cancelled },
        Entry { number: "SQ26", route: (SIN, FRA), departure_time: (0, 15), duration_minutes: 800, terminal_and_gate: Some(("3", "B4")), punctuality: OnTime },
        Entry { number: "SQ26", route: (FRA, JFK), departure_time: (8, 35), duration_minutes: 515, terminal_and_gate: Some(("1", "B46")), punctuality: OnTime },
        Entry { number: "U28401", route: (LGW, BCN), departure_time: (6, 40), duration_minutes: 130, terminal_and_gate: None, punctuality: OnTime },
        Entry { number: "UA130", route: (HND, EWR), departure_time: (19, 53), duration_minutes: 786, terminal_and_gate: Some(("3", "144")), punctuality: OnTime },
    ]
};

#[derive(Default)]
pub struct FakeFlightSource {
    pub is_failing: AtomicBool,
    pub lookup_count: AtomicUsize,
}

#[async_trait]
impl FlightSource for FakeFlightSource {
    async fn lookup(
        &self,
        number: &FlightNumber,
        date: NaiveDate,
    ) -> anyhow::Result<Vec<FlightLeg>> {
        self.lookup_count.fetch_add(1, Ordering::Relaxed);
        ensure!(
            !self.is_failing.load(Ordering::Relaxed),
            "is_failing is set"
        );
        Ok(TIMETABLE
            .iter()
            .filter(|entry| entry.number == number.as_str())
            .filter_map(|entry| entry.create_leg(date))
            .collect())
    }
}

impl TimetableEntry {
    fn create_leg(&self, date: NaiveDate) -> Option<FlightLeg> {
        let (
            Airport(dep_iata, dep_city, dep_time_zone),
            Airport(arr_iata, arr_city, arr_time_zone),
        ) = self.route;
        let (hour, minute) = self.departure_time;
        let departure = date
            .and_hms_opt(hour, minute, 0)?
            .and_local_timezone(dep_time_zone)
            .earliest()?
            .to_utc();
        let arrival = departure + TimeDelta::minutes(self.duration_minutes);
        let delay = match self.punctuality {
            Punctuality::DelayedMinutes(minutes) => Some(TimeDelta::minutes(minutes)),
            Punctuality::OnTime | Punctuality::Cancelled => None,
        };
        let dep_estimated = delay.map(|delay| departure + delay);
        let arr_estimated = delay.map(|delay| arrival + delay);

        Some(FlightLeg {
            status: self.get_status(
                dep_estimated.unwrap_or(departure),
                arr_estimated.unwrap_or(arrival),
            ),
            dep_iata: dep_iata.to_owned(),
            arr_iata: arr_iata.to_owned(),
            dep_city: Some(dep_city.to_owned()),
            arr_city: Some(arr_city.to_owned()),
            dep_time_zone,
            arr_time_zone,
            dep_scheduled: departure,
            dep_estimated,
            arr_scheduled: arrival,
            arr_estimated,
            dep_terminal: self
                .terminal_and_gate
                .map(|(terminal, _)| terminal.to_owned()),
            dep_gate: self.terminal_and_gate.map(|(_, gate)| gate.to_owned()),
        })
    }

    fn get_status(&self, departure: DateTime<Utc>, arrival: DateTime<Utc>) -> FlightStatus {
        let now = Utc::now();
        match self.punctuality {
            Punctuality::Cancelled => FlightStatus::Cancelled,
            _ if now >= arrival => FlightStatus::Landed,
            _ if now >= departure => FlightStatus::Departed,
            _ if now >= departure - BOARDING_DURATION => FlightStatus::Boarding,
            _ => FlightStatus::Scheduled,
        }
    }
}
